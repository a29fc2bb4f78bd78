import { FlashList } from "@shopify/flash-list";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { iconSizes, sizes, spacing } from "../../constants/theme";
import { useToast } from "../../contexts/ToastContext";
import { useDeleteSearchQueryMutation } from "../../hooks/searchHistory";
import Button from "../common/Button";
import Card from "../common/Card";
import Dialog from "../common/Dialog";
import RoundButton from "../common/RoundButton";
import HistoryRow from "./HistoryRow";

export default function HistoryList({ searchQueries, onEndReached }) {
  // The selection outlives the dialog, which still shows it while fading out.
  const [selectedQuery, setSelectedQuery] = useState(null);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { mutate: deleteSearchQuery, isPending } = useDeleteSearchQueryMutation();
  const { showToast } = useToast();
  const closeDialog = () => setIsDialogVisible(false);

  function openDialog(searchQuery) {
    setSelectedQuery(searchQuery);
    setIsDialogVisible(true);
  }

  function deleteSelectedQuery() {
    deleteSearchQuery(selectedQuery.id, {
      onError: () => showToast("削除できませんでした。もう一度お試しください", "error"),
      onSettled: closeDialog
    });
  }

  return (
    <>
      <FlashList
        data={searchQueries}
        keyExtractor={(searchQuery) => searchQuery.id}
        contentContainerStyle={styles.list}
        onEndReached={onEndReached}
        renderItem={({ item: searchQuery }) => (
          <Card style={styles.card}>
            <HistoryRow searchQuery={searchQuery} style={styles.row} />
            <RoundButton
              icon={Trash2}
              label={`「${searchQuery.question}」を削除`}
              variant="plain"
              color="textSecondary"
              iconSize={iconSizes.row}
              onPress={() => openDialog(searchQuery)}
            />
          </Card>
        )}
      />
      <Dialog
        isVisible={isDialogVisible}
        title="この質問を削除しますか？"
        message={`「${selectedQuery?.question}」と、その回答を履歴から削除します。`}
        onClose={closeDialog}
      >
        <Button
          label="削除する"
          variant="destructive"
          isLoading={isPending}
          onPress={deleteSelectedQuery}
        />
        <Button label="キャンセル" variant="neutral" onPress={closeDialog} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xs },
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: spacing.sm,
    paddingVertical: 0,
    paddingRight: spacing.xs
  },
  row: { flex: 1 }
});
