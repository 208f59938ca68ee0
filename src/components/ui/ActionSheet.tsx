import { compact } from "es-toolkit/array/compact";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { spacing } from "../../theme";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface ActionMenuProps {
  title: string;
  /** A falsy entry is left out. */
  actions: (SheetAction | false | null | undefined)[];
}

interface ActionSheetProps extends ActionMenuProps {
  isOpen: boolean;
  onClose: () => void;
}

/** The chosen action runs after the sheet has gone, so it may open a picker or another sheet. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  const chosenAction = useRef<SheetAction | null>(null);
  function runChosenAction() {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  }
  return (
    <Sheet {...sheet} onClosed={runChosenAction}>
      <View style={{ marginHorizontal: -spacing.md }}>
        {compact(actions).map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? "danger" : "primary"}
            trailing={false}
            onPress={() => {
              chosenAction.current = action;
              sheet.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** The "more" button of a header or a row, with its sheet of actions. */
export function ActionMenu({ isInRow = false, ...menu }: ActionMenuProps & { isInRow?: boolean }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant={isInRow ? "plain" : "outlined"}
        label={isInRow ? `${t("moreOptions")}: ${menu.title}` : t("moreOptions")}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet {...menu} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
