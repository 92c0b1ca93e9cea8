import type { Translations } from "../en";

export const menu: Translations["menu"] = {
  title: "Menu",
  active: "Đã ghép nối",
  revoked: "Cửa hàng đã hủy ghép nối",
  pairedAs: "Kiểu ghép nối",
  pairedOn: "Ghép nối lúc",
  appVersion: "Phiên bản ứng dụng",
  pairingKind: {
    customer_device: "Thiết bị của khách",
    store_unit: "Máy của cửa hàng",
  },
  controls: "Vị trí các nút chính",
  controlsPlacement: {
    bottom: "Dưới",
    top: "Trên",
  },
  unpair: "Hủy ghép nối",
  unpairHint: "Xóa mọi dữ liệu cửa hàng khỏi thiết bị.",
};
