import { api } from "../api/client.ts";
import { parsePairingFragment } from "../../../src/domain/pairingLink.ts";

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`pair.html has no element with id "${id}"`);
  return element;
}

function renderPairingLink(): void {
  const pairingLink = parsePairingFragment(window.location.hash);
  getElement("valid-link").hidden = pairingLink === null;
  getElement("invalid-link").hidden = pairingLink !== null;
  if (!pairingLink) return;

  const characterElements = Array.from(pairingLink.code, (character) =>
    Object.assign(document.createElement("span"), { textContent: character }),
  );
  getElement("code").replaceChildren(...characterElements);
  getElement("app-link").setAttribute("href", pairingLink.appUrl);
}

function renderInstallLink(id: string, url: string | null | undefined): void {
  if (!url) return;
  Object.assign(getElement(id), { href: url, hidden: false });
  getElement("install-hint").textContent = "No app on this device? Install it, then come back here.";
}

renderPairingLink();
// Scanning a second QR code can reuse the tab and change only the fragment.
window.addEventListener("hashchange", renderPairingLink);

const { data: installLinks } = await api.GET("/portal/api/install-links");
renderInstallLink("ios-link", installLinks?.iosUrl);
renderInstallLink("android-link", installLinks?.androidUrl);
