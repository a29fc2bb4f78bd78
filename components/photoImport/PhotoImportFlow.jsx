import { usePhotoImport } from "../../hooks/photoImport";
import MessageScreen from "../common/MessageScreen";
import ScreenHeader from "../common/ScreenHeader";
import DiscardDialog from "../compose/DiscardDialog";
import PermissionSheet from "../compose/PermissionSheet";
import BatchProgress from "./BatchProgress";
import DayReview from "./DayReview";
import PhotoImportIntro from "./PhotoImportIntro";

function CurrentStep({ photoImport }) {
  const header = <ScreenHeader title="写真からふりかえる" leading="close" />;

  if (photoImport.progress) {
    return (
      <BatchProgress
        header={header}
        progress={photoImport.progress}
        onCancel={photoImport.cancelBatch}
      />
    );
  }
  if (photoImport.isComplete) {
    return <MessageScreen header={header} pose="celebrating" title="日記にのこしました" />;
  }
  if (photoImport.hasPhotos) return <DayReview header={header} photoImport={photoImport} />;
  return (
    <PhotoImportIntro
      header={header}
      isPicking={photoImport.isPicking}
      unreadableCount={photoImport.draft.unreadableCount}
      onStart={photoImport.startImport}
    />
  );
}

export default function PhotoImportFlow({ storedDraft }) {
  const photoImport = usePhotoImport(storedDraft);

  return (
    <>
      <CurrentStep photoImport={photoImport} />
      <PermissionSheet {...photoImport.permissionSheet} />
      <DiscardDialog {...photoImport.discardDialog} />
    </>
  );
}
