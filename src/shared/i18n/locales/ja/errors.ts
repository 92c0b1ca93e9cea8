import type { Translations } from "../en";

export const errors: Translations["errors"] = {
  notSaved: "保存できませんでした",
  code: {
    offline: "接続がありません。Wi-Fiかモバイルデータに接続して、もう一度お試しください。",
    no_response: "店舗のサーバーに接続できません。通信状態を確認してください。",
    timeout: "店舗のサーバーから応答がありません。通信状態を確認してください。",
    cancelled: "処理が中断されました。もう一度お試しください。",
    unexpected_response: "店舗のサーバー以外から応答がありました。このWi-Fiはログインが必要かもしれません。",
    code_invalid: "コードが無効か、期限切れです",
    unauthorized: "店舗のサーバーがこの端末のサインインを受け付けませんでした。",
    revoked: "店舗が解除したため、同期には再ペアリングが必要です",
    conflict: "店舗にこの記録の別の版があります。PDFを店長に共有してください。",
    photo_rejected:
      "店舗のサーバーが写真を読み取れませんでした。撮り直すか、店長にポータルでの削除を依頼してください。",
    rate_limited: "試行回数が多すぎます。数分お待ちください。",
    rejected: "店舗のサーバーに拒否されました。店長に連絡してください。",
    server_error: "店舗のサーバーで問題が発生しました。",
    photo_missing: "アップロード前に写真が失われました。",
    tokens_unreadable: "サインイン情報を読み取れません。端末のロックを解除するか、再起動してください。",
    storage_full: "端末の容量が足りません。空きを増やして再試行してください。",
    database_too_new: "新しいバージョンの記録です。アプリを更新してください。",
    not_paired: "この端末は店舗とペアリングされていません。",
    already_paired: "別のコードを使うには、メニューでペアリングを解除してください。",
    session_open: "進行中の査定があります。先に完了するか中止してください。",
    session_read_only: "この査定はもう変更できません。",
    session_incomplete: "8項目の結果、グレード、査定額が必要です。",
    note_required: "メモが必要です",
    unsynced_records: "まだアップロードされていない査定があります。",
    unknown: "端末で問題が発生しました。もう一度試すか、アプリを再起動してください。",
  },
  validation: {
    code_invalid: "$t(errors.code.code_invalid)",
    code_length: "6文字すべて入力してください",
    name_required: "名前を入力してください",
    label_required: "メーカーと機種を入力してください",
    reason_required: "理由を入力してください",
    serial_format: "15桁のIMEIか8〜20文字の英数字を入力",
    too_long: "{{maxLength}}文字以内で入力してください",
  },
  startup: {
    unconfiguredTitle: "アプリが設定されていません",
    unconfiguredMessage:
      "このビルドには安全な（HTTPS）サーバーアドレスがないため、何も送信しません。管理者に新しいビルドを依頼してください。",
    databaseTitle: "記録を開けません",
    databaseMessage: "記録は残っています。アプリの削除や端末の初期化はしないでください。",
  },
};
