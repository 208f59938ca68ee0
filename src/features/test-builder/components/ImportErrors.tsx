import type { ImportError } from "@tarang/domain/test-builder";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, Icon, Row, Text } from "../../../components/ui";

const PAGE_SIZE = 10;

export function ImportErrors({ errors }: { errors: ImportError[] }) {
  const { t } = useTranslation("testBuilder");
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (errors.length === 0) return null;
  return (
    <Column gap="md">
      {errors.slice(0, shownCount).map(({ line, code, excerpt }, index) => (
        <Row key={index} align="flex-start">
          <Icon name="alert-circle" size={18} color="warning" />
          <Column isFlexible>
            <Text variant="label" color="warning">
              {t("import.line", { line, problem: t(`import.errors.${code}`) })}
            </Text>
            {excerpt !== "" && code !== "missingAnswer" && (
              <Text variant="caption" color="muted" numberOfLines={1}>
                {excerpt}
              </Text>
            )}
          </Column>
        </Row>
      ))}
      {errors.length > shownCount && (
        <Button
          variant="ghost"
          size="medium"
          label={t("import.showMore", { count: errors.length - shownCount })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
