import { useState } from "react";

import { fileAddress } from "#/device/serverAddress";
import { usePrivateFile } from "#/hooks/usePrivateFile";

import Picture from "./Picture";

function SecondTry({ source, placeholder, ...picture }) {
  const { data } = usePrivateFile(source.startsWith(fileAddress("/uploads/")) ? source : null);
  if (data) return <Picture source={data} isPrivate {...picture} />;
  return placeholder && <RetryingPicture source={placeholder} {...picture} />;
}

/** A picture that fails is fetched again with the sign-in, since owners and moderators may see a hidden one. */
export default function RetryingPicture(picture) {
  const [failed, setFailed] = useState(null);
  if (failed === picture.source) return <SecondTry {...picture} />;
  return <Picture {...picture} onError={() => setFailed(picture.source)} />;
}
