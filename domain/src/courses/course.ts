import { defineCollection } from "../common";

export interface Course {
  id: string;
  teacherId: string;
  teacherName: string;
  title: string;
  description: string;
  priceMinor: number;
  currency: string;
  published: boolean;
  createdAt: Date;
}

export const courses = defineCollection<Course>("courses");
