import type { Translations } from "../en";

export const steps: Translations["steps"] = {
  progress: "Bước {{stepNumber}}/{{stepCount}}",
  saveAndExit: "Lưu và thoát",
  chooseResult: "Chọn kết quả để tiếp tục",
  yourResult: "Kết quả của bạn",
  note: "Ghi chú",
  notePlaceholder: "Thêm ghi chú",
  noteNotSaved: "Thay đổi mới nhất của ghi chú chưa được lưu",
  readingsNotSaved: "Số liệu chưa được lưu",
  menu: {
    open: "Tùy chọn khác",
    editDetails: "Sửa thông tin thiết bị",
    controlsToTop: "Chuyển các nút lên trên",
    controlsToBottom: "Chuyển các nút xuống dưới",
  },
  instructions: {
    host_device: {
      display: "Tìm điểm ảnh chết, sọc, ám màu và lưu ảnh trên từng màu.",
      touch: "Quét kín lưới, sau đó chụm và vuốt.",
      battery: "Cắm sạc rồi rút ra. Trạng thái bên dưới sẽ thay đổi theo.",
      camera: "Chụp một tấm thẻ bằng từng camera. Tránh chụp vào người.",
      audio: "Tăng âm lượng và ngắt tai nghe. Phát từng âm, rồi ghi âm và nghe lại.",
      motion: "Nghiêng thiết bị theo mọi hướng rồi lắc.",
      buttons: "Nhấn từng nút và đánh dấu. Nút nguồn sẽ khóa máy: cần chủ máy ở gần.",
      connectivity: "Xem hệ thống báo gì cho từng kết nối. Để Wi-Fi bật khi xong.",
    },
    other_device: {
      display:
        "Trên thiết bị kia, mở màn hình trắng và tối. Tìm điểm ảnh chết, sọc, ám màu, lưu ảnh và thử đổi độ sáng.",
      touch: "Trên thiết bị kia, kéo một biểu tượng khắp màn hình, sau đó chụm và vuốt.",
      battery: "Cắm sạc vào thiết bị kia rồi rút ra. Biểu tượng sạc sẽ thay đổi theo.",
      camera:
        "Thử cả hai camera trên thiết bị kia, rồi dùng máy này chụp mặt trước và mặt sau của nó. Tránh chụp vào người.",
      audio: "Trên thiết bị kia, phát nhạc chuông, nghe cuộc gọi qua loa thoại, rồi ghi âm và phát lại.",
      motion: "Bật tự động xoay trên thiết bị kia rồi xoay máy. Màn hình sẽ xoay theo.",
      buttons: "Nhấn từng nút trên thiết bị kia, rồi đánh dấu tình trạng của nút đó.",
      connectivity: "Trong cài đặt của thiết bị kia, kiểm tra Wi-Fi, mạng di động và Bluetooth có kết nối được không.",
    },
  },
  suggestions: {
    display: {
      deadPixels: "Điểm ảnh chết",
      burnIn: "Lưu ảnh",
      lines: "Sọc",
      unevenTint: "Ám màu",
    },
    touch: {
      deadZone: "Vùng liệt",
      ghostTouches: "Loạn cảm ứng",
      slowResponse: "Phản hồi chậm",
    },
    battery: {
      notCharging: "Không vào sạc",
      loosePort: "Lỏng cổng",
      noCharger: "Không có sạc",
    },
    camera: {
      blurry: "Mờ",
      spots: "Có đốm",
      crackedLens: "Nứt kính",
    },
    audio: {
      crackling: "Rè",
      tooQuiet: "Quá nhỏ",
      muffled: "Bị nghẹt",
      noSound: "Mất tiếng",
    },
    motion: {
      noResponse: "Không phản hồi",
      drifts: "Bị lệch",
      erratic: "Nhảy loạn",
    },
    buttons: {
      stuck: "Bị kẹt",
      loose: "Bị lỏng",
      intermittent: "Lúc được lúc không",
    },
    connectivity: {
      noSim: "Không có SIM",
      wifiDrops: "Wi-Fi chập chờn",
      weakSignal: "Sóng yếu",
    },
  },
};
