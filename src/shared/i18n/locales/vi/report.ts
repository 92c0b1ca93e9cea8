import type { Translations } from "../en";

export const report: Translations["report"] = {
  title: "Báo cáo đánh giá thiết bị",
  recordNumber: "Số {{recordNumber}}",
  noRecordNumber: "Chưa có số hồ sơ",
  recordId: "Mã hồ sơ {{id}}",
  timeZone: "Múi giờ",
  notRecorded: "Không ghi nhận",
  noOffer: "Không có xếp hạng và giá",
  otherDevice: "Lượt đánh giá này được ghi trên thiết bị khác nên không có số liệu từ thiết bị nêu trên.",
  column: {
    step: "Hạng mục",
    result: "Kết quả",
    observations: "Ghi chú và số liệu",
  },
  noPhoto: "Không chụp ảnh",
  photoUnavailable: "Đã chụp ảnh nhưng không tải được cho bản này",
  disclaimer: {
    withOffer:
      "Báo cáo ghi lại quan sát của kỹ thuật viên và giá đề nghị. Đây không phải biên nhận hay chứng từ mua bán.",
    withoutOffer: "Báo cáo ghi lại quan sát của kỹ thuật viên. Đây không phải báo giá, biên nhận hay chứng từ mua bán.",
  },
  signature: {
    technician: "Chữ ký kỹ thuật viên",
    customer: "Chữ ký khách hàng",
    date: "Ngày",
  },
};
