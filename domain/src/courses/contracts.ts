import { z } from "zod";
import { defineContract, idSchema } from "../common";

export const deleteCourseContract = defineContract({
  name: "deleteCourse",
  access: ["teacher"],
  input: z.object({ courseId: idSchema }),
  output: z.void(),
  errors: ["courseHasBatches"],
});

export const deleteBatchContract = defineContract({
  name: "deleteBatch",
  access: ["teacher"],
  input: z.object({ batchId: idSchema }),
  output: z.void(),
  errors: ["batchNotEmpty"],
});
