import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { parsePairingLink } from "../shared/domain/pairing";
import { useDialog } from "../shared/hooks/useDialog";
import { useRuntime } from "../shared/hooks/useRuntime";
import type { RouteParameters } from "./routes";

/** Fills the pairing form from a `gradebench://pair` link. A link redeems nothing and never ends an active pairing. */
export function usePairingLinks(navigation: NavigationContainerRef<RouteParameters>): void {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const { device, pairingFlowStore, pairingService, syncEngine } = useRuntime();

  const handleUrl = useEffectEvent(async (url: string | null, source: "launch" | "event") => {
    const linkInput = url === null ? null : parsePairingLink(url);
    if (linkInput === null) {
      return;
    }
    if (source === "launch" && (await pairingService.recordLaunchLink(linkInput.code)) === "redelivered") {
      return;
    }
    // The pairing may have expired since the last request.
    await syncEngine.syncNow();
    const pairing = await pairingService.getPairing();
    if (pairing?.isRevoked === false) {
      await showDialog({
        tone: "info",
        icon: "link",
        title: t("pairing.alreadyPaired", { storeName: pairing.storeName }),
        message: t("errors.code.already_paired"),
        actions: [{ value: "ok", label: t("common.ok") }],
      });
      return;
    }
    pairingFlowStore.setState({ linkInput, unpairing: null });
    if (pairing !== null) {
      navigation.navigate("PairingRenewal");
    }
  });

  useEffect(() => {
    void device.incomingLinks.getInitialUrl().then((url) => handleUrl(url, "launch"));
    return device.incomingLinks.subscribe((url) => void handleUrl(url, "event"));
  }, [device]);
}
