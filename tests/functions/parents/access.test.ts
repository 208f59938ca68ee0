import { access } from "../../access/parents";
import { describeServerAccess, setUpBackend } from "../../support/backend";

describeServerAccess(setUpBackend(), access);
