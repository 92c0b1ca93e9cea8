import { createStore, type StoreApi } from "zustand/vanilla";
import type { ButtonVariant } from "../shared/components/Button";
import type { IconName } from "../shared/components/Icon";
import type { Tone } from "../shared/theme";

export interface DialogOptions<Value extends string = string> {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  actions: readonly { value: Value; label: string; variant?: ButtonVariant }[];
}

export interface ActionSheetOptions<Value extends string = string> {
  title?: string;
  actions: readonly { value: Value; label: string; icon: IconName; isDestructive?: boolean }[];
}

type DialogContent<Value extends string = string> =
  { kind: "dialog"; options: DialogOptions<Value> } | { kind: "actionSheet"; options: ActionSheetOptions<Value> };

export type DialogRequest = DialogContent & {
  id: number;
  /** Dequeues the request and resolves its promise. `value` is null for a dismissal. Idempotent. */
  close: (value: string | null) => void;
};

/**
 * Both functions resolve to the chosen action's `value`, or to null on dismissal. A duplicate of a queued request, as
 * from a double tap or a repeated failure, resolves to null at once.
 */
export interface DialogActions {
  showDialog: <Value extends string>(options: DialogOptions<Value>) => Promise<Value | null>;
  showActionSheet: <Value extends string>(options: ActionSheetOptions<Value>) => Promise<Value | null>;
}

interface DialogState {
  /** Only the first request is visible. */
  queue: DialogRequest[];
  actions: DialogActions;
}

export type DialogStore = StoreApi<DialogState>;

export function createDialogStore(): DialogStore {
  let nextRequestId = 1;

  return createStore<DialogState>((set, get) => {
    function enqueueRequest<Value extends string>(content: DialogContent<Value>): Promise<Value | null> {
      if (get().queue.some(({ options }) => JSON.stringify(options) === JSON.stringify(content.options))) {
        return Promise.resolve(null);
      }
      const id = nextRequestId++;
      return new Promise((resolve) => {
        function close(value: string | null): void {
          set(({ queue }) => ({ queue: queue.filter((request) => request.id !== id) }));
          resolve(content.options.actions.find((action) => action.value === value)?.value ?? null);
        }
        set(({ queue }) => ({ queue: [...queue, { ...content, id, close }] }));
      });
    }

    return {
      queue: [],
      actions: {
        showDialog: (options) => enqueueRequest({ kind: "dialog", options }),
        showActionSheet: (options) => enqueueRequest({ kind: "actionSheet", options }),
      },
    };
  });
}
