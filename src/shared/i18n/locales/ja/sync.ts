import type { Translations } from "../en";

export const sync: Translations["sync"] = {
  syncNow: "今すぐ同期",
  failedTitle: "同期できませんでした",
  queued: "アップロード待ち",
  waitingForConnection: "接続後にアップロード",
  waitingForPairing: "再ペアリング後にアップロード",
  nextRetry: "{{time}}に再試行",
  uploadingRecord: "記録をアップロード中…",
  uploadingPhoto: "写真{{photoNumber}}/{{photoCount}}をアップロード中…",
  removeStoreData: "店舗データを削除",
  removeStoreDataHint: "端末を渡す前に店舗データを削除してください。",
  outOfScopeTitle_one: "以前の店舗の査定{{count}}件が未同期",
  outOfScopeTitle_other: "以前の店舗の査定{{count}}件が未同期",
  outOfScopeMessage:
    "アップロードするには、店長にポータルでこの端末を解除してもらい、以前の店舗と再ペアリングしてください。",
  revoked: {
    unsynced_one: "{{count}}件の査定が未アップロードです。端末を初期化しないでください。",
    unsynced_other: "{{count}}件の査定が未アップロードです。端末を初期化しないでください。",
    allSynced: "アップロード待ちはありません。",
    outOfScopeMessage: "アップロードするには、以前の店舗と再ペアリングしてください。",
    pairAgain: "再ペアリング",
  },
  unpair: {
    customer_device: {
      title: "店舗データを削除しますか？",
      confirm: "削除",
    },
    store_unit: {
      title: "ペアリングを解除しますか？",
      confirm: "解除",
    },
    message: "ペアリングを解除し、端末の記録と写真を削除します。{{storeName}}には記録が残ります。",
    cancel: "キャンセル",
    lossTitle_one: "{{count}}件の査定が失われます",
    lossTitle_other: "{{count}}件の査定が失われます",
    lossMessage: "解除すると、未アップロードの内容は完全に削除されます。残すには先に同期してください。",
    lossConfirm: "削除して解除",
    failedTitle: "解除できませんでした",
  },
};
