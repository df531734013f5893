import RecoveryCode from "#/components/account/RecoveryCode";
import Button from "#/components/ui/Button";
import { useSession } from "#/stores/session";
import { WELCOME } from "#/text/welcome";

import WelcomeFrame from "./WelcomeFrame";

export default function RecoveryCodeStep() {
  const { recoveryCode: code, newLogin } = useSession();
  const { title, about } = newLogin ? WELCOME.code : WELCOME.code.afterRecovery;
  return (
    <WelcomeFrame title={title} about={about}>
      <RecoveryCode code={code} />
      <Button label={WELCOME.code.done} onPress={() => useSession.setState({ recoveryCode: null })} />
    </WelcomeFrame>
  );
}
