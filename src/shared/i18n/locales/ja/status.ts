import type { Translations } from "../en";

export const status: Translations["status"] = {
  step: {
    display: "ディスプレイ",
    touch: "タッチ",
    battery: "バッテリー",
    camera: "カメラ",
    audio: "オーディオ",
    motion: "モーション",
    buttons: "ボタン",
    connectivity: "通信",
  },
  result: {
    pass: "合格",
    fail: "不合格",
    na: "対象外",
  },
  subResultName: {
    speaker: "スピーカー",
    earpiece: "受話口",
    microphone: "マイク",
    volumeUp: "音量を上げる",
    volumeDown: "音量を下げる",
    power: "電源",
    silentSwitch: "消音スイッチ",
    home: "ホーム",
  },
  subResult: {
    pass: "合格",
    fail: "不合格",
    absent: "なし",
  },
  buttonResult: {
    pass: "正常",
    fail: "不良",
    absent: "なし",
  },
  notChecked: "未確認",
  grade: {
    A: "A",
    B: "B",
    C: "C",
    D: "D",
    parts: "部品取り",
  },
  gradeLabel: {
    A: "グレードA",
    B: "グレードB",
    C: "グレードC",
    D: "グレードD",
    parts: "部品取り",
  },
  session: {
    in_progress: "査定中",
    completed: "完了",
    cancelled: "中止",
  },
  sync: {
    local: "端末内のみ",
    pending: "同期待ち",
    synced: "同期済み",
    failed: "同期失敗",
  },
  lens: {
    front: "前面カメラ",
    rear: "背面カメラ",
  },
};
