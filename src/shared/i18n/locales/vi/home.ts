import type { Translations } from "../en";

export const home: Translations["home"] = {
  today: "Hôm nay",
  yesterday: "Hôm qua",
  unsynced: "Chưa đồng bộ",
  recent: "Đánh giá gần đây",
  newEvaluation: "Đánh giá mới",
  resumeEvaluation: "Tiếp tục đánh giá",
  revokedHint: "Ghép nối lại để bắt đầu đánh giá mới.",
  search: "Tìm lượt đánh giá",
  searchPlaceholder: "Mẫu máy, IMEI, tham chiếu",
  closeSearch: "Đóng tìm kiếm",
  emptyTitle: "Chưa có lượt đánh giá nào",
  noneFinishedTitle: "Chưa có lượt nào hoàn tất",
  noneFinishedMessage: "Các lượt đã xong sẽ hiện ở đây.",
  emptyMessage: "Tám bước kiểm tra, rồi bạn xếp hạng và ra giá. Không cần có mạng.",
  noMatchTitle: "Không có kết quả",
  noMatchMessage:
    "Chỉ tìm trong các lượt đánh giá của thiết bị này. Hãy thử các số cuối của IMEI hoặc dùng cổng quản lý.",
  loadOlder: "Tải các lượt cũ hơn",
  remoteFailed: "Không tải được các lượt đánh giá trước từ cửa hàng. Kéo xuống để thử lại.",
  unsyncedTitle_one: "{{count}} lượt đánh giá chưa tải lên",
  unsyncedTitle_other: "{{count}} lượt đánh giá chưa tải lên",
  unsyncedMessage: {
    customer_device: "Đừng vội xóa hay trả máy.",
    store_unit: "Dữ liệu sẽ tự động tải lên khi ứng dụng đang mở và có kết nối mạng.",
  },
  allSyncedTitle: "Cửa hàng đã có đủ hồ sơ",
  offlineTitle: "Bạn đang ngoại tuyến",
  offlineMessage: "Bạn vẫn đánh giá được. Hồ sơ sẽ tải lên khi có mạng lại.",
  openSession: {
    progress: "Đang thực hiện · {{recordedCount}}/{{stepCount}} bước",
    next: "Tiếp theo: {{nextTitle}}",
  },
  resume: {
    title: "Tiếp tục đánh giá?",
    message: "{{deviceLabel}} đã ghi {{recordedCount}}/{{stepCount}} bước. Tiếp theo: {{nextTitle}}.",
    confirm: "Tiếp tục",
  },
};
