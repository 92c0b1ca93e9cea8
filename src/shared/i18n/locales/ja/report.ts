import type { Translations } from "../en";

export const report: Translations["report"] = {
  title: "端末査定報告書",
  recordNumber: "No. {{recordNumber}}",
  noRecordNumber: "記録番号は未発行",
  recordId: "記録ID {{id}}",
  timeZone: "タイムゾーン",
  notRecorded: "記録なし",
  noOffer: "グレード・査定額なし",
  otherDevice: "この査定は別の端末で記録したため、上記の端末の測定値は含まれません。",
  column: {
    step: "項目",
    result: "結果",
    observations: "メモと測定値",
  },
  noPhoto: "撮影なし",
  photoUnavailable: "撮影済みですが、この控えには掲載できませんでした",
  disclaimer: {
    withOffer: "本書は担当者の所見と査定額を記録したものです。領収書や買取の証明書ではありません。",
    withoutOffer: "本書は担当者の所見を記録したものです。査定額の提示、領収書、買取の証明書ではありません。",
  },
  signature: {
    technician: "担当者署名",
    customer: "お客様署名",
    date: "日付",
  },
};
