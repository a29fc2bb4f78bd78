export const LEGAL_PAGES = {
  terms: { path: "/legal/terms", title: "利用規約", shortTitle: "利用規約" },
  privacy: { path: "/legal/privacy", title: "プライバシーポリシー", shortTitle: "プライバシー" },
  commerce: {
    path: "/legal/commerce",
    title: "特定商取引法に基づく表記",
    shortTitle: "特商法の表記"
  }
};
