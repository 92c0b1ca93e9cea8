import { test as baseTest, expect, type BrowserContextOptions, type Page } from "@playwright/test";
import type { HardwareState } from "../../dev/hardware/hardwareState";
import { ConsoleMonitor } from "./consoleMonitor";
import { PhonePage } from "./phonePage";
import { createTestStore, type StoreOptions, type TestStore } from "./testStore";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

interface Fixtures {
  /** Automatic: fails the test on any console error, console warning or uncaught exception. */
  consoleMonitor: ConsoleMonitor;
  /** Creates a store in an organization of its own. */
  createStore(options?: StoreOptions): Promise<TestStore>;
  store: TestStore;
  /** Opens a blank page in a new, monitored browser context. */
  createPage(options?: BrowserContextOptions): Promise<Page>;
  /** Launches a fresh install of the app in a new browser context. */
  createPhone(options?: BrowserContextOptions & { hardwareState?: Partial<HardwareState> }): Promise<PhonePage>;
  /** A fresh install, on Pairing. */
  phone: PhonePage;
  /** `phone`, paired with `store` as a customer's device, on Home. */
  pairedPhone: PhonePage;
}

export const test = baseTest.extend<Fixtures>({
  baseURL: ({}, provide) => provide(process.env.E2E_SERVER_URL),

  consoleMonitor: [
    async ({ context }, provide) => {
      const monitor = new ConsoleMonitor();
      monitor.watchContext(context);
      await provide(monitor);
      expect(monitor.problems, "console errors and warnings").toEqual([]);
    },
    { auto: true },
  ],

  createStore: ({ request }, provide) => provide((options) => createTestStore(request, options)),

  store: async ({ createStore }, provide) => provide(await createStore()),

  async createPage({ browser, consoleMonitor }, provide) {
    const contexts = new AsyncDisposableStack();
    await provide(async (options) => {
      const context = contexts.use(await browser.newContext(options));
      consoleMonitor.watchContext(context);
      return context.newPage();
    });
    await contexts.disposeAsync();
  },

  createPhone: ({ createPage }, provide) =>
    provide(async ({ hardwareState, ...contextOptions } = {}) => {
      const phone = new PhonePage(await createPage({ viewport: PHONE_VIEWPORT, ...contextOptions }));
      await phone.launchApp();
      if (hardwareState) {
        await phone.setHardwareState(hardwareState);
        // The app reads some values, such as deviceId, only at launch.
        await phone.launchApp();
      }
      return phone;
    }),

  phone: async ({ createPhone }, provide) => provide(await createPhone()),

  async pairedPhone({ phone, store }, provide) {
    await phone.pairDevice(await store.issuePairingCode());
    await provide(phone);
  },
});

export { expect };
