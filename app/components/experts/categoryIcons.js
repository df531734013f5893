export const CATEGORY_ICONS = {
  101: "leaf-outline",
  102: "bug-outline",
  103: "layers-outline",
  104: "water-outline",
  105: "thermometer-outline",
  106: "cut-outline",
  107: "paw-outline",
  108: "nutrition-outline",
  109: "scan-outline",
  110: "construct-outline",
  111: "document-text-outline",
  112: "ribbon-outline",
};
