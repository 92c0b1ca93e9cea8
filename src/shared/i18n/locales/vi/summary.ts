import type { Translations } from "../en";

export const summary: Translations["summary"] = {
  title: "Tổng kết",
  grade: "Xếp hạng",
  offer: "Giá thu mua",
  complete: "Hoàn tất",
  notCompleted: "Chưa hoàn tất được",
  moreConditions: "Kiểm tra tình trạng khác",
  moreConditionsDetail: "Không bắt buộc · {{checkedCount}}/{{checkCount}}",
  conditionHint: {
    activationLock: "Apple, Google",
    carrierLock: "Chỉ một nhà mạng",
    screenGlass: "Nứt, mẻ",
    housing: "Khung, mặt lưng",
    liquidDamage: "Giấy quỳ, ăn mòn",
    batterySwelling: "Màn, lưng bị vênh",
  },
  hint: {
    stepMissing: "{{stepTitle}} chưa ghi. Hãy chạm vào dòng đó.",
    bothMissing: "Chọn hạng và nhập giá để hoàn tất.",
    gradeMissing: "Chọn hạng để hoàn tất.",
    offerMissing: "Nhập giá để hoàn tất.",
    offerInvalid: "Sửa giá để hoàn tất.",
    ready: "{{grade}} · {{offer}}. Không thể sửa lại.",
  },
  offerError: {
    empty: "Nhập giá thu mua",
    negative: "Giá không được âm",
    malformed: "Nhập số tiền, ví dụ {{example}}",
    ambiguous: "Dấu phân cách có thể là hàng nghìn hoặc thập phân. Hãy bỏ dấu hàng nghìn, ví dụ {{example}}",
    too_many_decimals: "{{currency}} có tối đa {{currencyExponent}} chữ số thập phân",
    no_decimals: "{{currency}} không có phần thập phân",
    too_large: "Giá tối đa là {{maxOffer}}",
  },
  photoDropped: {
    title: "Một ảnh đã bị mất",
    message: "Tệp ảnh biến mất trước khi tải lên. Hãy chụp lại, hoặc hoàn tất mà không có ảnh đó.",
    retake: "Chụp lại",
  },
  cancel: {
    title: "Hủy lượt đánh giá",
    message: "Cửa hàng vẫn giữ những gì bạn đã ghi, không có hạng và giá.",
    reason: "Lý do",
    reasonPlaceholder: "Vì sao hủy?",
    hint: "Không thể mở lại lượt đã hủy.",
    keep: "Làm tiếp",
    suggestions: {
      customerDeclined: "Khách đổi ý",
      locked: "Thiết bị bị khóa",
      mistake: "Tạo nhầm",
    },
  },
};
