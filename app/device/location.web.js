// A browser asks for permission as part of reading the position. expo-location's own request
// waits for a fix with no time limit, so it is not used here.

export async function locationProblem(mayAsk) {
  const state = (await navigator.permissions?.query({ name: "geolocation" }))?.state ?? "prompt";
  if (state === "denied") return "blocked";
  return state === "prompt" && !mayAsk ? "unasked" : null;
}

export function readPosition({ isExact }) {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ point: { lat: coords.latitude, lng: coords.longitude } }),
      (error) => resolve({ problem: error.code === error.PERMISSION_DENIED ? "denied" : "off" }),
      { enableHighAccuracy: isExact },
    );
  });
}
