import type { Translations } from "../en";

export const newSession: Translations["newSession"] = {
  editTitle: "Thông tin thiết bị",
  target: "Thiết bị cần đánh giá",
  hostDevice: "Thiết bị này",
  otherDevice: "Thiết bị khác",
  otherDeviceHint: "Dành cho thiết bị không chạy được ứng dụng. Bạn kiểm tra thủ công và ghi kết quả tại đây.",
  deviceLabel: "Hãng và mẫu máy",
  deviceLabelPlaceholder: "Ví dụ Galaxy S24 256 GB",
  reportedModel: "Thiết bị báo là",
  serial: "IMEI hoặc số sê-ri",
  serialPlaceholder: "Bấm *#06# để xem",
  secondarySerial: "IMEI thứ hai",
  addSecondSerial: "Thêm IMEI thứ hai",
  serialWarning: {
    check_digit: "Có thể nhập sai. Bấm *#06# để kiểm tra IMEI.",
    length: "IMEI có 15 chữ số. Bấm *#06# để kiểm tra.",
  },
  customerRef: "Mã tham chiếu",
  customerRefPlaceholder: "Số phiếu hoặc số hóa đơn",
  start: "Bắt đầu đánh giá",
  discardTitle: "Bỏ nội dung vừa nhập?",
  discardMessage: "Các thông tin này chưa được lưu.",
};
