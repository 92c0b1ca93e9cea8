import type { Translations } from "../en";

export const common: Translations["common"] = {
  appName: "Gradebench",
  back: "Quay lại",
  next: "Tiếp",
  close: "Đóng",
  cancel: "Hủy",
  save: "Lưu",
  done: "Xong",
  discard: "Bỏ",
  keepEditing: "Sửa tiếp",
  ok: "OK",
  notNow: "Để sau",
  retry: "Thử lại",
  openSettings: "Mở Cài đặt",
  optional: "không bắt buộc",
  loading: "Đang tải…",
  language: "Ngôn ngữ",
  loadError: {
    title: "Không tải được",
    message: "Hồ sơ vẫn còn trên thiết bị này.",
  },
  renderError: {
    title: "Đã xảy ra lỗi",
    message: "Những gì bạn đã ghi được lưu trên thiết bị này. Hãy thử lại để tiếp tục.",
  },
  photoViewer: {
    hint: "Chụm hoặc chạm hai lần để thu phóng",
    unavailable: "Không mở được ảnh này tại đây. Hãy tìm ảnh trong cổng quản lý của cửa hàng.",
  },
};
