import { registerRootComponent } from "expo";
import { lazy, Suspense } from "react";
import { SecondTabNotice } from "./panel/SecondTabNotice";
import { useTabLock } from "./useTabLock";

const isPhoneView = new URLSearchParams(location.search).get("view") === "phone";

// The outer page and its iframe share this entry point, and each loads only its own half.
const Page = lazy(async () => ({
  default: isPhoneView
    ? (await import("./phone/PhoneView")).PhoneView
    : (await import("./panel/PreviewPage")).PreviewPage,
}));

function PreviewRoot() {
  const lockStatus = useTabLock();
  if (lockStatus === "blocked") return <SecondTabNotice />;
  return <Suspense>{lockStatus === "acquired" && <Page />}</Suspense>;
}

registerRootComponent(PreviewRoot);
