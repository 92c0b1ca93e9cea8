import type { Translations } from "../en";

export const summary: Translations["summary"] = {
  title: "まとめ",
  grade: "グレード",
  offer: "査定額",
  complete: "完了する",
  notCompleted: "完了できませんでした",
  moreConditions: "その他の状態確認",
  moreConditionsDetail: "任意 · {{checkedCount}}/{{checkCount}}項目を確認",
  conditionHint: {
    activationLock: "Apple・Google",
    carrierLock: "通信会社の制限",
    screenGlass: "ひび、欠け",
    housing: "フレームと背面",
    liquidDamage: "水没シール、腐食",
    batterySwelling: "画面や背面の浮き",
  },
  hint: {
    stepMissing: "{{stepTitle}}の結果がありません。\n行をタップして記録してください。",
    bothMissing: "グレードを選び、査定額を入力してください。",
    gradeMissing: "グレードを選んでください。",
    offerMissing: "査定額を入力してください。",
    offerInvalid: "査定額を修正してください。",
    ready: "{{grade}} · {{offer}}。後から変更できません。",
  },
  offerError: {
    empty: "査定額を入力してください",
    negative: "査定額はマイナスにできません",
    malformed: "{{example}}のように金額を入力してください",
    ambiguous: "桁区切りか小数点か判断できません。{{example}}のように桁区切りなしで入力してください",
    too_many_decimals: "{{currency}}の小数は{{currencyExponent}}桁までです",
    no_decimals: "{{currency}}に小数は使えません",
    too_large: "査定額の上限は{{maxOffer}}です",
  },
  photoDropped: {
    title: "写真が失われました",
    message: "アップロード前にファイルが消えました。撮り直すか、この写真なしで完了してください。",
    retake: "撮り直す",
  },
  cancel: {
    title: "査定を中止",
    message: "記録した内容は、グレードと査定額なしで店舗に残ります。",
    reason: "理由",
    reasonPlaceholder: "中止する理由",
    hint: "中止した査定は再開できません。",
    keep: "続ける",
    suggestions: {
      customerDeclined: "お客様が辞退",
      locked: "端末がロック中",
      mistake: "誤って開始",
    },
  },
};
