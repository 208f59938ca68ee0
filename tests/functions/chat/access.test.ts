import { access } from "../../access/chat";
import { describeServerAccess, setUpBackend } from "../../support/backend";

describeServerAccess(setUpBackend(), access);
