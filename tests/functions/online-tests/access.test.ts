import { access } from "../../access/online-tests";
import { describeServerAccess, setUpBackend } from "../../support/backend";

describeServerAccess(setUpBackend(), access);
