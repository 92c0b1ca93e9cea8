import type { Translations } from "../en";

export const steps: Translations["steps"] = {
  progress: "ステップ {{stepNumber}}/{{stepCount}}",
  saveAndExit: "保存して閉じる",
  chooseResult: "結果を選ぶと次へ進めます",
  yourResult: "あなたの判定",
  note: "メモ",
  notePlaceholder: "メモを追加",
  noteNotSaved: "メモの変更が未保存です",
  readingsNotSaved: "測定値が未保存です",
  menu: {
    open: "その他の操作",
    editDetails: "端末情報を編集",
    controlsToTop: "ボタンを上に移動",
    controlsToBottom: "ボタンを下に移動",
  },
  instructions: {
    host_device: {
      display: "各色を表示して、ドット抜け、線、色むら、焼き付きがないか確認します。",
      touch: "すべてのマスをなぞってから、ピンチとスワイプを試します。",
      battery: "充電器をつないでから外します。下の表示が切り替わるか確認します。",
      camera: "各カメラでカードなどを撮影します。人は写さないでください。",
      audio: "音量を上げてイヤホンを外します。各音を再生し、録音して聞き返します。",
      motion: "端末を各方向に傾けてから振ります。",
      buttons: "各ボタンを試します。電源でロックされるため、持ち主の前で行います。",
      connectivity: "各通信の状態を確認します。終わったらWi-Fiをオンにしておいてください。",
    },
    other_device: {
      display: "査定する端末に白と黒を表示し、ドット抜け、線、色むら、焼き付き、明るさを確認します。",
      touch: "査定する端末で画面全体のドラッグ、ピンチ、スワイプを試します。",
      battery: "査定する端末に充電器をつないでから外します。充電表示が切り替わるか確認します。",
      camera: "査定する端末で両方のカメラを試し、この端末で前面と背面を撮ります。人は写しません。",
      audio: "査定する端末で着信音を鳴らし、受話口で通話音を聞き、ボイスメモを録音して再生します。",
      motion: "査定する端末で自動回転をオンにして、いろいろな向きにします。画面が回転するか確認します。",
      buttons: "査定する端末の各ボタンを試します。",
      connectivity: "査定する端末の設定で、Wi-Fi、モバイル通信、Bluetoothがオンになり接続できるか確認します。",
    },
  },
  suggestions: {
    display: {
      deadPixels: "ドット抜け",
      burnIn: "焼き付き",
      lines: "線が出る",
      unevenTint: "色むら",
    },
    touch: {
      deadZone: "反応しない部分",
      ghostTouches: "ゴーストタッチ",
      slowResponse: "反応が遅い",
    },
    battery: {
      notCharging: "充電できない",
      loosePort: "端子がゆるい",
      noCharger: "充電器なし",
    },
    camera: {
      blurry: "ぼやける",
      spots: "しみがある",
      crackedLens: "レンズ割れ",
    },
    audio: {
      crackling: "音割れ",
      tooQuiet: "音が小さい",
      muffled: "こもる",
      noSound: "音が出ない",
    },
    motion: {
      noResponse: "反応なし",
      drifts: "ずれる",
      erratic: "不安定",
    },
    buttons: {
      stuck: "押せない",
      loose: "ぐらつく",
      intermittent: "時々反応しない",
    },
    connectivity: {
      noSim: "SIMなし",
      wifiDrops: "Wi-Fiが切れる",
      weakSignal: "電波が弱い",
    },
  },
};
