import { createDialogStore, type DialogStore } from "./dialogStore";

function showDialog(store: DialogStore, title: string) {
  return store
    .getState()
    .actions.showDialog({ tone: "info", icon: "history", title, actions: [{ value: "confirm", label: "OK" }] });
}

function getQueuedTitles(store: DialogStore) {
  return store.getState().queue.map((request) => request.options.title);
}

test("queues concurrent requests in call order", () => {
  const store = createDialogStore();

  showDialog(store, "First");
  showDialog(store, "Second");

  expect(getQueuedTitles(store)).toEqual(["First", "Second"]);
});

test("closing a request twice leaves the next request queued", () => {
  const store = createDialogStore();
  showDialog(store, "First");
  showDialog(store, "Second");
  const [firstRequest] = store.getState().queue;

  firstRequest?.close("confirm");
  firstRequest?.close("confirm");

  expect(getQueuedTitles(store)).toEqual(["Second"]);
});

test("dismisses a duplicate of a queued request", async () => {
  const store = createDialogStore();
  showDialog(store, "Not saved");

  expect(await showDialog(store, "Not saved")).toBeNull();
  expect(getQueuedTitles(store)).toEqual(["Not saved"]);
});
