import { ApiError } from "../../api/client";

export const STORE_UNAVAILABLE_NOTICE = {
  tone: "warning",
  title: "いまはストアを利用できません",
  message: "無料プランは、そのまま使えます。"
};

const NOTICES_BY_OUTCOME = {
  pending: {
    tone: "warning",
    title: "お支払いの承認を待っています",
    message: "承認されたら、「購入を復元」をえらんでください。"
  },
  cancelled: {
    tone: "neutral",
    title: "購入をキャンセルしました",
    message: "料金はかかりません。"
  },
  noSubscription: {
    tone: "neutral",
    title: "有効なサブスクリプションが見つかりません",
    message: "購入したときのストアのアカウントか、ご確認ください。"
  }
};

const NOTICES_BY_ERROR_CODE = {
  purchase_pending: NOTICES_BY_OUTCOME.pending,
  invalid_receipt: {
    tone: "danger",
    title: "この購入は確認できませんでした",
    message: "ストアの購入履歴をご確認ください。"
  },
  receipt_belongs_to_another_account: {
    tone: "danger",
    title: "この購入は、ほかのアカウントのものです",
    message: "購入したときのアカウントでサインインしてください。"
  }
};

const UNVERIFIED_NOTICE = {
  tone: "danger",
  title: "購入をまだ反映できていません",
  message: "買いなおさずに、「購入を復元」をえらんでください。"
};

/** Returns the Banner props for the result of useSubscriptionMutation, if it needs a notice. */
export function getPurchaseNotice({ data: outcome, error, variables: action }) {
  if (error === null) return NOTICES_BY_OUTCOME[outcome];
  if (error instanceof ApiError) return NOTICES_BY_ERROR_CODE[error.code] ?? UNVERIFIED_NOTICE;
  return {
    tone: "danger",
    title: action === "restore" ? "購入を復元できませんでした" : "購入できませんでした",
    message: "ストアの設定をたしかめて、もう一度お試しください。"
  };
}
