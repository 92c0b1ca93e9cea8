import type { Translations } from "../en";

export const pairing: Translations["pairing"] = {
  tagline: "Kiểm tra từng bước tại quầy thu cũ",
  title: "Ghép nối với cửa hàng",
  message: "Nhập mã hiển thị trên cổng quản lý.",
  renewalTitle: "Ghép nối lại",
  renewalMessage: "Nhập mã mới của cùng cửa hàng để tải lên các lượt đánh giá.",
  code: "Mã ghép nối",
  technicianName: "Tên kỹ thuật viên",
  technicianNamePlaceholder: "Tên của bạn",
  submit: "Ghép nối thiết bị",
  noConnection: "Không có kết nối – cần internet để ghép nối",
  checkDate: "Ngày trên thiết bị đang ở năm {{deviceYear}}. Hãy sửa trong Cài đặt rồi thử lại.",
  failed: "Không ghép nối được",
  alreadyPaired: "Đã ghép nối với\n{{storeName}}",
  unpaired: {
    running: "Đang xóa dữ liệu cửa hàng…",
    title: "Đã xóa dữ liệu cửa hàng",
    message: "Máy không còn hồ sơ, ảnh hay thông tin đăng nhập. Có thể gỡ Gradebench.",
    reminderTitle: "Cửa hàng mua thiết bị này?",
    reminderMessage:
      "Hãy nhờ khách đăng xuất tài khoản Apple hoặc Google trước khi xóa máy, nếu không máy sẽ vẫn bị khóa.",
    failedTitle: "Vẫn còn dữ liệu cửa hàng",
    failedMessage: "Hồ sơ đã xóa nhưng còn vài tệp chưa xóa được. Hãy thử lại trước khi thiết bị rời quầy.",
  },
};
