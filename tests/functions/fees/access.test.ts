import { access } from "../../access/fees";
import { describeServerAccess, setUpBackend } from "../../support/backend";

describeServerAccess(setUpBackend(), access);
