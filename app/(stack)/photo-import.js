import LoadingScreen from "../../components/common/LoadingScreen";
import PhotoImportFlow from "../../components/photoImport/PhotoImportFlow";
import { useStoredDraft } from "../../hooks/drafts";

export default function PhotoImportScreen() {
  const { storedDraft, isLoading } = useStoredDraft("import");

  return isLoading ? <LoadingScreen /> : <PhotoImportFlow storedDraft={storedDraft} />;
}
