import type { Translations } from "../en";

export const sync: Translations["sync"] = {
  syncNow: "Đồng bộ",
  failedTitle: "Không đồng bộ được",
  queued: "Đang chờ tải lên",
  waitingForConnection: "Sẽ tải lên khi có mạng",
  waitingForPairing: "Sẽ tải lên khi ghép nối lại",
  nextRetry: "Thử lại lúc {{time}}",
  uploadingRecord: "Đang tải hồ sơ lên…",
  uploadingPhoto: "Đang tải lên ảnh {{photoNumber}}/{{photoCount}}…",
  removeStoreData: "Xóa dữ liệu cửa hàng",
  removeStoreDataHint: "Hãy xóa dữ liệu cửa hàng trước khi máy rời quầy.",
  outOfScopeTitle_one: "{{count}} lượt đánh giá của lần ghép nối trước chưa tải lên",
  outOfScopeTitle_other: "{{count}} lượt đánh giá của lần ghép nối trước chưa tải lên",
  outOfScopeMessage:
    "Để tải lên, hãy nhờ quản lý thu hồi thiết bị này trên cổng quản lý rồi ghép nối lại với cửa hàng trước đó.",
  revoked: {
    unsynced_one: "{{count}} lượt đánh giá chưa tải lên. Đừng xóa máy.",
    unsynced_other: "{{count}} lượt đánh giá chưa tải lên. Đừng xóa máy.",
    allSynced: "Không còn gì chờ tải lên.",
    outOfScopeMessage: "Để tải lên, hãy ghép nối lại với cửa hàng trước đó.",
    pairAgain: "Ghép nối lại",
  },
  unpair: {
    customer_device: {
      title: "Xóa dữ liệu cửa hàng?",
      confirm: "Xóa",
    },
    store_unit: {
      title: "Hủy ghép nối thiết bị này?",
      confirm: "Hủy ghép nối",
    },
    message: "Thao tác này hủy ghép nối và xóa hồ sơ, ảnh trên thiết bị. {{storeName}} vẫn giữ bản lưu.",
    cancel: "Để sau",
    lossTitle_one: "{{count}} lượt đánh giá sẽ bị mất",
    lossTitle_other: "{{count}} lượt đánh giá sẽ bị mất",
    lossMessage: "Hủy ghép nối sẽ xóa vĩnh viễn những gì chưa tải lên. Hãy đồng bộ trước để giữ lại.",
    lossConfirm: "Xóa và hủy ghép nối",
    failedTitle: "Không hủy ghép nối được",
  },
};
