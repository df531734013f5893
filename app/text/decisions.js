import { NAMED_REASONS } from "@tarim-agi/rules/reports";

const hiding = {
  label: "Gizle",
  title: "İçerik gizlensin mi?",
  message: "Sahibine gerekçesiyle bildirilir. Kararlar bölümünden geri alabilirsiniz.",
  reasons: NAMED_REASONS,
  done: "İçerik gizlendi.",
};

const upholding = { ...hiding, hint: "Boş bırakırsanız şikâyet nedeni iletilir." };

const dismissal = {
  label: "Şikâyeti reddet",
  title: "Şikâyet reddedilsin mi?",
  message: "İçerik şikâyetlerle gizlendiyse geri gelir. Aynı hesaplar onu bir daha gizleyemez.",
  done: "Şikâyet reddedildi.",
};

/** Each decision's button, question and outcome. `reasons` are offered for what the owner is told. */
export const DECISIONS = {
  approve: {
    label: "Onayla",
    title: "Başvuru onaylansın mı?",
    message: "Uzmana rozeti verilir ve sonuç bildirilir. Belge hemen silinir.",
    done: "Başvuru onaylandı.",
  },
  reject: {
    label: "Reddet",
    title: "Başvuru reddedilsin mi?",
    message: "Uzman gerekçeyi okur ve yeniden başvurabilir. Belge hemen silinir.",
    reasons: ["Belge okunmuyor", "Belgedeki ad profille uyuşmuyor", "Belge bu mesleği göstermiyor"],
    done: "Başvuru reddedildi.",
  },
  revoke: {
    label: "Rozeti geri al",
    title: "Rozet geri alınsın mı?",
    message: "Uzman gerekçeyi okur ve yeniden başvurabilir.",
    reasons: ["Belgenin geçersiz olduğu anlaşıldı", "Hesabı başkası kullanıyor"],
    done: "Rozet geri alındı.",
  },
  uphold: upholding,
  upholdAll: {
    ...upholding,
    label: "Seçilenleri gizle",
    title: "Seçilenler gizlensin mi?",
    done: "içerik gizlendi.",
  },
  hide: hiding,
  dismiss: dismissal,
  dismissAll: {
    ...dismissal,
    label: "Şikâyetleri reddet",
    title: "Seçilen şikâyetler reddedilsin mi?",
    done: "içeriğin şikâyeti reddedildi.",
  },
  correct: {
    label: "Düzelt",
    title: "Kategoriyi düzelt",
    message: "İçerik gizlenmez ve sahibine bildirilir. “Yanlış kategori” şikâyetleri kapanır.",
    category: "Kategori",
    done: "İçerik düzeltildi.",
  },
  undo: {
    label: "Gizlemeyi kaldır",
    title: "Gizleme kaldırılsın mı?",
    message: "Başka bir nedenle gizli değilse içerik yeniden görünür. Sahibine bildirilir.",
    done: "Gizleme kaldırıldı.",
  },
  suspend: {
    label: "Askıya al",
    title: "Hesap askıya alınsın mı?",
    message: "Profili, ilanları ve hizmetleri gizlenir. Paylaşım yapamaz, telefon numaralarını göremez.",
    reasons: ["Dolandırıcılık", "Tekrarlanan kural ihlali", "Sahte hesap"],
    settle: (count) => `Şikâyet edilen ${count} içeriğini de gizle ve şikâyetleri kapat`,
    done: "Hesap askıya alındı.",
  },
  lift: {
    label: "Askıyı kaldır",
    title: "Askı kaldırılsın mı?",
    message: "Hesap yeniden açılır ve sahibine bildirilir.",
    done: "Askı kaldırıldı.",
  },
  erase: {
    label: "Şimdi sil",
    title: "Hesap şimdi silinsin mi?",
    message: "Hesap, içerikleri ve hakkındaki açık şikâyetler kalıcı olarak silinir. Geri alınamaz.",
    done: "Hesap silindi.",
  },
};

export const REASON_FIELD = { label: "Gerekçe", suggestions: "Hazır gerekçeler" };

/** What was done. A decision on several items returns which of them it `decided` and `skipped`. */
export function describeOutcome(name, outcome) {
  const { done } = DECISIONS[name];
  if (!outcome?.decided) return done;
  const { decided, skipped } = outcome;
  return [
    decided.length > 0 && `${decided.length} ${done}`,
    skipped.length > 0 && `${skipped.length} içerik için zaten karar verilmişti.`,
  ]
    .filter(Boolean)
    .join(" ");
}
