import { showSystemDialog } from "./systemUi";

export function createBrowserDeviceAuthentication() {
  return {
    getMethod: async () => "faceId",
    authenticateOwner: () =>
      showSystemDialog({
        title: "テスト用の認証",
        message: "端末では Face ID やパスコードで確認します。",
        choices: [
          { outcome: "succeeded", label: "認証する" },
          { outcome: "failed", label: "失敗させる" },
          { outcome: "cancelled", label: "キャンセル" }
        ]
      })
  };
}
