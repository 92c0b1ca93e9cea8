import { Linking } from "react-native";
import type { IncomingLinks } from "../incomingLinks";

export function createExpoIncomingLinks(): IncomingLinks {
  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    subscribe(listener) {
      const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
