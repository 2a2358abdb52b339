import { useNavigation } from "@react-navigation/native";
import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import type { EndedFast } from "@ringlet/domain/fasting/fastSchema";
import { describeDuration } from "@ringlet/i18n/describeDuration";
import { describeFastRange } from "@ringlet/i18n/describeFast";
import { memo } from "react";
import { useFormatters } from "../../hooks/useFormatters";
import { ListRow } from "../common/lists/ListRow";

export const FastRow = memo(function FastRow({ fast }: { fast: EndedFast }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const durationMs = Date.parse(fast.endAt) - Date.parse(fast.startAt);

  return (
    <ListRow
      title={describeFastRange(fast, formatters)}
      subtitle={describeDuration(durationMs / MINUTE_MS)}
      onPress={() => navigation.navigate("FastEditor", { fastId: fast.id })}
    />
  );
});
