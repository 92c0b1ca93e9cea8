import type { Translations } from "../en";

export const menu: Translations["menu"] = {
  title: "メニュー",
  active: "ペアリング済み",
  revoked: "店舗が解除済み",
  pairedAs: "ペアリングの種類",
  pairedOn: "登録日時",
  appVersion: "アプリのバージョン",
  pairingKind: {
    customer_device: "お客様の端末",
    store_unit: "店舗の端末",
  },
  controls: "メインボタンの位置",
  controlsPlacement: {
    bottom: "下",
    top: "上",
  },
  unpair: "ペアリングを解除",
  unpairHint: "端末の店舗データをすべて削除します。",
};
