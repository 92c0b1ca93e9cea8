import type { Translations } from "../en";

export const status: Translations["status"] = {
  step: {
    display: "Màn hình",
    touch: "Cảm ứng",
    battery: "Pin",
    camera: "Camera",
    audio: "Âm thanh",
    motion: "Chuyển động",
    buttons: "Nút bấm",
    connectivity: "Kết nối",
  },
  result: {
    pass: "Đạt",
    fail: "Lỗi",
    na: "Không áp dụng",
  },
  subResultName: {
    speaker: "Loa ngoài",
    earpiece: "Loa thoại",
    microphone: "Micrô",
    volumeUp: "Tăng âm lượng",
    volumeDown: "Giảm âm lượng",
    power: "Nút nguồn",
    silentSwitch: "Cần gạt im lặng",
    home: "Nút Home",
  },
  subResult: {
    pass: "Đạt",
    fail: "Lỗi",
    absent: "Không có",
  },
  buttonResult: {
    pass: "Tốt",
    fail: "Hỏng",
    absent: "Không có",
  },
  notChecked: "Chưa kiểm tra",
  grade: {
    A: "A",
    B: "B",
    C: "C",
    D: "D",
    parts: "Lấy linh kiện",
  },
  gradeLabel: {
    A: "Hạng A",
    B: "Hạng B",
    C: "Hạng C",
    D: "Hạng D",
    parts: "Lấy linh kiện",
  },
  session: {
    in_progress: "Đang thực hiện",
    completed: "Đã hoàn tất",
    cancelled: "Đã hủy",
  },
  sync: {
    local: "Trên thiết bị",
    pending: "Đang chờ",
    synced: "Đã đồng bộ",
    failed: "Lỗi đồng bộ",
  },
  lens: {
    front: "Camera trước",
    rear: "Camera sau",
  },
};
