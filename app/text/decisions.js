import { REPORT_REASONS } from "@tarim-agi/rules/reports";

// Without "Diğer", which tells an owner nothing.
const HIDING_REASONS = REPORT_REASONS.slice(0, -1);

const hiding = {
  label: "Gizle",
  title: "İçerik gizlensin mi?",
  message: "Sahibine gerekçesiyle bildirilir. Kararlar bölümünden geri alabilirsiniz.",
  reasons: HIDING_REASONS,
  done: "İçerik gizlendi.",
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
  uphold: { ...hiding, hint: "Boş bırakırsanız şikâyet nedeni iletilir." },
  hide: { ...hiding, label: "Moderatör olarak gizle" },
  dismiss: {
    label: "Şikâyeti reddet",
    title: "Şikâyet reddedilsin mi?",
    message: "İçerik şikâyetlerle gizlendiyse geri gelir. Aynı hesaplar onu bir daha gizleyemez.",
    done: "Şikâyet reddedildi.",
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
