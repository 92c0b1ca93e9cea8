import type { Translations } from "../en";

export const home: Translations["home"] = {
  today: "今日",
  yesterday: "昨日",
  unsynced: "未同期",
  recent: "最近の査定",
  newEvaluation: "新しい査定",
  resumeEvaluation: "査定を再開",
  revokedHint: "査定には再ペアリングが必要です。",
  search: "査定を検索",
  searchPlaceholder: "機種、IMEI、参照番号",
  closeSearch: "検索を閉じる",
  emptyTitle: "査定はまだありません",
  noneFinishedTitle: "完了した査定はありません",
  emptyMessage: "8項目を確認して、グレードと査定額を決めます。オフラインでも使えます。",
  noMatchTitle: "見つかりません",
  noMatchMessage: "この端末の査定のみ検索します。IMEIの末尾の数字か、店舗ポータルをお試しください。",
  loadOlder: "以前の査定を読み込む",
  remoteFailed: "以前の査定を店舗から読み込めませんでした。下に引いて再試行してください。",
  unsyncedTitle_one: "{{count}}件の査定が未アップロードです",
  unsyncedTitle_other: "{{count}}件の査定が未アップロードです",
  unsyncedMessage: {
    customer_device: "まだ端末を初期化・返却しないでください。",
    store_unit: "アプリを開いていてオンラインなら、自動でアップロードされます。",
  },
  allSyncedTitle: "すべての記録が店舗に届いています",
  offlineTitle: "オフラインです",
  offlineMessage: "査定は続けられます。再接続すると記録がアップロードされます。",
  openSession: {
    progress: "査定中 · {{recordedCount}}/{{stepCount}}項目",
    next: "次：{{nextTitle}}",
  },
  resume: {
    title: "査定を再開しますか？",
    message: "{{deviceLabel}}は{{stepCount}}項目中{{recordedCount}}項目を記録済みです。次は{{nextTitle}}です。",
    confirm: "再開",
  },
};
