import type { Translations } from "../en";

export const common: Translations["common"] = {
  appName: "Gradebench",
  back: "戻る",
  next: "次へ",
  close: "閉じる",
  cancel: "キャンセル",
  save: "保存",
  done: "完了",
  discard: "破棄",
  keepEditing: "編集を続ける",
  ok: "OK",
  notNow: "あとで",
  retry: "再試行",
  openSettings: "設定を開く",
  optional: "任意",
  loading: "読み込み中…",
  language: "言語",
  loadError: {
    title: "読み込めませんでした",
    message: "記録はこの端末に残っています。",
  },
  renderError: {
    title: "問題が発生しました",
    message: "記録した内容はこの端末に保存されています。再試行して続けてください。",
  },
  photoViewer: {
    hint: "ピンチまたはダブルタップで拡大",
    unavailable: "この写真はここでは開けません。店舗ポータルで確認してください。",
  },
};
