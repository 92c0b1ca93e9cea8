import type { Translations } from "../en";

export const sessionDetail: Translations["sessionDetail"] = {
  title: "査定",
  sharePdf: "PDFを共有",
  sharePdfShort: "PDF",
  shareFailed: "PDFを共有できませんでした",
  wait: {
    title: "まだ端末を初期化・返却しないでください",
    offline: "店舗での受信が未確認です。Wi-Fiに接続すると自動で送信されます。",
    uploading: "この記録はまだ店舗に届ききっていません。アプリを開いたままにしてください。",
    failed: "この記録は店舗に届ききっていません。理由は下に表示されています。",
    photoMissing: "記録は届いていますが写真が足りません。店長にポータルでその写真を削除してもらい、同期してください。",
    otherRecords: "この記録は届いていますが、端末に未アップロードの記録があります。",
    outOfScopeRecords: "$t(sessionDetail.wait.otherRecords)$t(sync.outOfScopeMessage)",
  },
  saved: {
    title: "No. {{recordNumber}}として保存しました",
    message: "記録は店舗に届いており、アップロード待ちはありません。$t(sync.removeStoreDataHint)",
  },
  remote: {
    title: "店舗の記録から表示",
    message: "この査定は端末内にありません。",
  },
};
