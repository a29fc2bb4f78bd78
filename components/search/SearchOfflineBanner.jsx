import Banner from "../common/Banner";

export default function SearchOfflineBanner() {
  return (
    <Banner
      pose="sleeping"
      title="オフラインです"
      message="AIへの質問はお休み中です。端末にある記録を、キーワードでさがします。"
    />
  );
}
