import { radii } from "../../constants/theme";
import { useAccountQuery } from "../../hooks/account";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Skeleton from "../common/Skeleton";

/** Fills a card whose account has not arrived: a skeleton of height, or the reason and a retry. */
export default function AccountPlaceholder({ height }) {
  const { isFetching, isPaused, refetch } = useAccountQuery();

  if (isFetching) return <Skeleton width="100%" height={height} radius={radii.medium} />;

  return (
    <>
      <AppText variant="footnote" color="textSecondary" align="center">
        {isPaused
          ? "つながると、プランと利用状況を表示します。"
          : "プランと利用状況を読み込めませんでした。"}
      </AppText>
      {!isPaused && <Button variant="text" label="もう一度ためす" onPress={() => refetch()} />}
    </>
  );
}
