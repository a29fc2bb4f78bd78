import Banner from "../common/Banner";

export default function SearchOfflineBanner() {
  return (
    <Banner
      pose="sleeping"
      title="オフラインです"
      message={"AIへの質問はお休み中です。\nキーワードでさがせます。"}
    />
  );
}
