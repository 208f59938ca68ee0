import { access } from "../access/files";
import { describeCollectionAccess, setUpRules } from "../support/backend";

describeCollectionAccess(setUpRules(), access);
