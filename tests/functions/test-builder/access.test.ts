import { access } from "../../access/test-builder";
import { describeServerAccess, setUpBackend } from "../../support/backend";

describeServerAccess(setUpBackend(), access);
