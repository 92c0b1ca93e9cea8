import type { Translations } from "../en";

export const sessionDetail: Translations["sessionDetail"] = {
  title: "Lượt đánh giá",
  sharePdf: "Chia sẻ PDF",
  sharePdfShort: "PDF",
  shareFailed: "Không chia sẻ được PDF",
  wait: {
    title: "Đừng vội xóa máy hay trả lại cho khách",
    offline: "Cửa hàng chưa xác nhận hồ sơ này. Hãy kết nối Wi-Fi để tự tải lên.",
    uploading: "Cửa hàng chưa có đủ hồ sơ này. Hãy để ứng dụng mở khi tải lên.",
    failed: "Cửa hàng chưa có đủ hồ sơ này. Lý do ở bên dưới.",
    photoMissing: "Cửa hàng đã có hồ sơ nhưng thiếu ảnh. Hãy nhờ quản lý xóa ảnh đó trên cổng quản lý rồi đồng bộ.",
    otherRecords: "Cửa hàng đã có hồ sơ này, nhưng còn hồ sơ khác chưa tải lên.",
    outOfScopeRecords: "$t(sessionDetail.wait.otherRecords) $t(sync.outOfScopeMessage)",
  },
  saved: {
    title: "Đã lưu hồ sơ số {{recordNumber}}",
    message: "Cửa hàng đã có hồ sơ, không còn gì cần tải lên. $t(sync.removeStoreDataHint)",
  },
  remote: {
    title: "Từ hồ sơ của cửa hàng",
    message: "Lượt đánh giá này không được lưu trên thiết bị.",
  },
};
