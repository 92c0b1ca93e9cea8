import type { Translations } from "../en";

export const newSession: Translations["newSession"] = {
  editTitle: "端末情報",
  target: "査定する端末",
  hostDevice: "この端末",
  otherDevice: "別の端末",
  otherDeviceHint: "アプリを使えない端末向けです。手作業で確認し、結果をここに記録します。",
  deviceLabel: "メーカーと機種",
  deviceLabelPlaceholder: "例：Galaxy S24 256 GB",
  reportedModel: "端末の情報",
  serial: "IMEIまたはシリアル番号",
  serialPlaceholder: "*#06#で表示",
  secondarySerial: "2つ目のIMEI",
  addSecondSerial: "2つ目のIMEIを追加",
  serialWarning: {
    check_digit: "入力ミスかもしれません。*#06#でIMEIを確認してください。",
    length: "IMEIは15桁です。*#06#で確認してください。",
  },
  customerRef: "お客様参照番号",
  customerRefPlaceholder: "受付番号やレシート番号",
  start: "査定を開始",
  discardTitle: "入力内容を破棄しますか？",
  discardMessage: "まだ保存されていません。",
};
