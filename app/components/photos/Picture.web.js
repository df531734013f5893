// A drawing is painted on the main thread, so those out of view are left until they come into it.
const FILL = { position: "absolute", inset: 0, width: "100%", height: "100%", contentVisibility: "auto" };

// The browser's own element does what expo-image would, without its weight in the first load.
export default function Picture({ source, placeholder, fit, label, onError }) {
  const style = {
    ...FILL,
    objectFit: fit,
    ...(placeholder && { background: `url("${placeholder}") center / ${fit} no-repeat` }),
  };
  return (
    <img
      key={source}
      src={source}
      alt={label}
      loading="lazy"
      decoding="async"
      draggable={false}
      onError={onError}
      style={style}
    />
  );
}
