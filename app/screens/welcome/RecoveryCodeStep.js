import WelcomeFrame from "./WelcomeFrame";
import RecoveryCode from "../../components/account/RecoveryCode";
import Button from "../../components/ui/Button";
import { useSession } from "../../stores/session";
import { WELCOME } from "../../text/welcome";

export default function RecoveryCodeStep() {
  const code = useSession((session) => session.recoveryCode);
  return (
    <WelcomeFrame title={WELCOME.code.title} about={WELCOME.code.about}>
      <RecoveryCode code={code} />
      <Button label={WELCOME.code.done} onPress={() => useSession.setState({ recoveryCode: null })} />
    </WelcomeFrame>
  );
}
