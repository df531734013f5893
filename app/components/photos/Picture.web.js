const FILL = { position: "absolute", inset: 0, width: "100%", height: "100%" };

// The browser's own element does what expo-image would, without its weight in the first load.
export default function Picture({ source, placeholder, fit, label }) {
  const style = {
    ...FILL,
    objectFit: fit,
    ...(placeholder && { background: `url("${placeholder}") center / ${fit} no-repeat` }),
  };
  // A photo that fails leaves its placeholder or else its grey frame, not the browser's broken icon.
  function fallBack({ currentTarget: image }) {
    if (placeholder && image.getAttribute("src") !== placeholder) image.src = placeholder;
    else image.hidden = true;
  }
  return (
    <img
      key={source}
      src={source}
      alt={label}
      loading="lazy"
      decoding="async"
      draggable={false}
      onError={fallBack}
      style={style}
    />
  );
}
