import type { Translations } from "../en";

export const pairing: Translations["pairing"] = {
  tagline: "下取りカウンターのための査定ガイド",
  title: "店舗とペアリング",
  message: "店舗ポータルのコードを入力します。",
  renewalTitle: "再ペアリング",
  renewalMessage: "同期を再開するには、同じ店舗の新しいコードを入力してください。",
  code: "ペアリングコード",
  technicianName: "担当者名",
  technicianNamePlaceholder: "あなたの名前",
  submit: "ペアリングする",
  noConnection: "オフラインです。ペアリングには接続が必要です",
  checkDate: "端末の日付が{{deviceYear}}年になっています。設定で修正して、もう一度お試しください。",
  failed: "ペアリングできませんでした",
  alreadyPaired: "{{storeName}}と\nペアリング済みです",
  unpaired: {
    running: "店舗データを削除しています…",
    title: "店舗データを削除しました",
    message: "記録、写真、サインイン情報は端末に残っていません。Gradebenchをアンインストールできます。",
    reminderTitle: "この端末を買い取りますか？",
    reminderMessage:
      "初期化の前に、お客様にAppleまたはGoogleのアカウントからサインアウトしてもらってください。そのままではロックが残ります。",
    failedTitle: "店舗データが残っています",
    failedMessage: "記録は削除しましたが、一部のファイルを削除できませんでした。端末を渡す前にもう一度お試しください。",
  },
};
