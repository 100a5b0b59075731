import { noop } from "es-toolkit/function";
import { omit } from "es-toolkit/object";
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { Keyboard } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { ScreenModal } from "./screen-modal";
import { SheetLayer, type SheetProps } from "./sheet-layer";
import { SheetLockContext, useSheetLockState } from "./sheet-lock";

/** In the order in which the sheets were opened. */
type SheetsById = Record<string, SheetProps>;
type SetNestedSheets = Dispatch<SetStateAction<SheetsById>>;

const NestedSheetsContext = createContext<SetNestedSheets | null>(null);

/**
 * Shows `sheet`, and the sheets opened from within it, in one Modal.
 * When nested Modals unmount together, iOS dismisses only the inner one and the app stops responding.
 */
function SheetModal({ sheet }: { sheet: SheetProps }): ReactNode {
  const [nestedSheets, setNestedSheets] = useState<SheetsById>({});
  const topSheet = Object.values(nestedSheets).at(-1) ?? sheet;
  const lock = useSheetLockState();

  return (
    <ScreenModal
      aria-label={topSheet.title}
      transparent
      animationType={useReducedMotion() ? "none" : "fade"}
      onRequestClose={lock.isLocked ? noop : topSheet.onClose}
    >
      <NestedSheetsContext value={setNestedSheets}>
        <SheetLockContext value={lock}>
          <SheetLayer
            {...sheet}
            isCovered={sheet !== topSheet}
            isLocked={lock.isLocked}
          />
          {Object.entries(nestedSheets).map(([id, nestedSheet]) => (
            <SheetLayer
              key={id}
              {...nestedSheet}
              isCovered={nestedSheet !== topSheet}
              isLocked={lock.isLocked}
            />
          ))}
        </SheetLockContext>
      </NestedSheetsContext>
    </ScreenModal>
  );
}

/** Hands `sheet` to the enclosing SheetModal, which renders it. */
function NestedSheet({
  sheet,
  setNestedSheets,
}: {
  sheet: SheetProps;
  setNestedSheets: SetNestedSheets;
}): null {
  const id = useId();

  useLayoutEffect(() => {
    setNestedSheets((sheets) => ({ ...sheets, [id]: sheet }));
  }, [id, sheet, setNestedSheets]);

  useLayoutEffect(() => {
    Keyboard.dismiss();

    return () => setNestedSheets((sheets) => omit(sheets, [id]));
  }, [id, setNestedSheets]);

  return null;
}

/**
 * A dialog at the bottom of the screen, within reach of a thumb. It is open while it is mounted.
 * The user cannot dismiss it while one of its Buttons is busy.
 */
export function Sheet(sheet: SheetProps): ReactNode {
  const setNestedSheets = use(NestedSheetsContext);

  return setNestedSheets ? (
    <NestedSheet sheet={sheet} setNestedSheets={setNestedSheets} />
  ) : (
    <SheetModal sheet={sheet} />
  );
}
