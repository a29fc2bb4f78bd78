import FileText from "lucide-react-native/icons/file-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Store from "lucide-react-native/icons/store";
import { LEGAL_PAGES } from "../../constants/legalPages";
import { useLinks } from "../../hooks/links";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";

const PAGE_ICONS = { terms: FileText, privacy: ShieldCheck, commerce: Store };

export default function AboutSection() {
  const { openLegalPage } = useLinks();

  return (
    <ListSection title="このアプリについて">
      {Object.entries(LEGAL_PAGES).map(([name, page]) => (
        <ListRow
          key={name}
          role="link"
          icon={PAGE_ICONS[name]}
          label={page.title}
          onPress={() => openLegalPage(page)}
        />
      ))}
    </ListSection>
  );
}
